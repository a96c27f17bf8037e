import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { DARK_COLORS, LIGHT_COLORS, TONES, type ColorName } from '@/components/ui/theme';
import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';
import { longPressButton, pressButton } from '@/test/support/events';
import { getTexts, type TestElement } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

describe('controls', () => {
  const tag = buildTag({ name: 'Work' });
  const receipt = buildReceipt({ tagIds: [tag.id], deadlines: [buildDeadline()] });
  const seed = { receipts: [receipt], tags: [tag] };

  function isTextInput(element: TestElement): boolean {
    return String(element.type) === 'TextInput';
  }

  // `Pressable` and `Text` pass `onClick` or `onPress` to their host component.
  function isControl(element: TestElement): boolean {
    const hasPressHandler = typeof element.type === 'string' && Boolean(element.props.onClick ?? element.props.onPress);
    return (hasPressHandler || isTextInput(element)) && !isHiddenFromAccessibility(element);
  }

  function listControls(): { role: string | undefined; name: string }[] {
    return screen.root.findAll(isControl).map((element: TestElement) => ({
      role: isTextInput(element) ? 'textbox' : (element.props.role ?? element.props.accessibilityRole),
      name: element.props['aria-label'] ?? element.props.accessibilityLabel ?? getTexts(element).join(''),
    }));
  }

  test.each([
    { view: 'the filters', buttons: ['Filters', 'Amount'] },
    { view: 'the capture sheet', buttons: ['Add a receipt'] },
    { view: 'Review and its date picker', buttons: ['Add a receipt', 'Scan', 'Date: Mar 4, 2025'] },
    { view: 'Edit and its currency picker', buttons: ['Corner Market', 'Edit', 'Currency: JPY'] },
    { view: 'Detail and its image viewer', buttons: ['Corner Market', 'View full screen'] },
    { view: 'Deadlines', buttons: ['Corner Market', 'Return'], isPro: true },
    { view: 'the crop editor', buttons: ['Corner Market', 'Edit', 'Crop and rotate'] },
    { view: 'the page sheets', buttons: ['Corner Market', 'Edit', 'Add a page', 'Reorder or remove pages'] },
    { view: 'Reports and its export sheet', initialUrl: '/reports', buttons: ['Export'] },
    { view: 'Upcoming', initialUrl: '/upcoming' },
    { view: 'Upgrade', initialUrl: '/upgrade' },
    { view: 'Settings and its export sheet', initialUrl: '/settings', buttons: ['Export CSV'] },
    { view: 'Tags and its editor', initialUrl: '/tags', buttons: ['Work'] },
    { view: 'Backup', initialUrl: '/backup' },
  ])('have a role and a name in $view', async ({ buttons = [], initialUrl, isPro }) => {
    await renderApp({ ...seed, initialUrl, isPro });

    const controls = listControls();
    for (const name of buttons) {
      await pressButton(name);
      controls.push(...listControls());
    }

    expect(controls.length).toBeGreaterThan(2);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  });

  test('have a role and a name in a selection', async () => {
    await renderApp(seed);

    await longPressButton('Corner Market');

    expect(listControls().filter(({ role, name }) => !role || !name)).toEqual([]);
  });
});

describe.each([
  { scheme: 'light', colors: LIGHT_COLORS },
  { scheme: 'dark', colors: DARK_COLORS },
])('the $scheme scheme', ({ colors }) => {
  const screenBackgrounds: ColorName[] = ['backgroundTop', 'backgroundBottom', 'sheetBackground', 'surface'];
  const fieldBackgrounds: ColorName[] = ['surfaceMuted', 'primarySoft', 'warningSoft'];

  /** Returns the WCAG 2 relative luminance of a #RRGGBB colour. */
  function getLuminance(color: string): number {
    return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0);
  }

  function getContrastRatio(foreground: ColorName, background: ColorName): number {
    const luminances = [colors[foreground], colors[background]].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function buildPairs(foreground: ColorName, backgrounds: ColorName[]) {
    return backgrounds.map((background) => ({ foreground, background }));
  }

  test.each([
    ...buildPairs('text', [...screenBackgrounds, ...fieldBackgrounds, 'highlight', 'surfaceRaised']),
    ...buildPairs('textSecondary', [...screenBackgrounds, 'primarySoft', 'warningSoft', 'track']),
    ...buildPairs('primary', screenBackgrounds),
    ...buildPairs('danger', [...screenBackgrounds, 'warningSoft']),
    ...buildPairs('warning', ['surface']),
    ...buildPairs('onPrimary', ['primary', 'danger']),
    ...buildPairs('onDark', ['toastBackground', 'imageBackground']),
    ...Object.values(TONES),
  ])('gives $foreground on $background a contrast of at least 4.5', ({ foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });
});
