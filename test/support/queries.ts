import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, View } from 'react-native';

export type TestElement = typeof screen.root;

/** Returns the top sheet, dialog or full-screen overlay. What it covers is hidden from all queries. */
export function queryModal(): TestElement | undefined {
  return screen.queryAllByTestId('overlay').at(-1);
}

/** Limits the queries to the open sheet or dialog, if there is one, since it covers the screen. */
export function getActiveQueries(): ReturnType<typeof within> {
  const modal = queryModal();
  return modal ? within(modal) : screen;
}

export function getButton(name: string | RegExp): TestElement {
  return getActiveQueries().getByRole('button', { name });
}

export function getInput(label: string): TestElement {
  return getActiveQueries().getByLabelText(label);
}

export function queryHeading(name: string): TestElement | null {
  return getActiveQueries().queryByRole('heading', { name });
}

function getTextContent(node: TestElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts under `element`, in reading order. */
export function getTexts(element: TestElement): string[] {
  if (String(element.type) === 'Text') return isHiddenFromAccessibility(element) ? [] : [getTextContent(element)];
  return element.children.flatMap((child: TestElement | string) => (typeof child === 'string' ? [] : getTexts(child)));
}

function getListIndex(element: TestElement): number {
  return element.props.index ?? getListIndex(element.parent!);
}

/** FlashList recycles its views, so their order in the tree is not their order on the screen. */
export function getListItemTexts(elements: TestElement[]): string[][] {
  return elements.toSorted((first, second) => getListIndex(first) - getListIndex(second)).map(getTexts);
}

export function getRowTexts(): string[][] {
  return getListItemTexts(screen.queryAllByTestId('receipt-row'));
}

export function getListedStoreNames(): (string | undefined)[] {
  return getRowTexts().map(([storeName]) => storeName);
}

/** Returns what the screen reader was asked to speak during this test. */
export function getAnnouncements(): string[] {
  const methodName = Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';
  return jest.mocked(AccessibilityInfo[methodName]).mock.calls.map(([message]) => message);
}

/** Returns the `ScrollTarget` that was scrolled to last. */
export function queryScrollTarget(): TestElement | undefined {
  const measuredView = jest.mocked(View.prototype.measureLayout).mock.contexts.at(-1);
  return screen.UNSAFE_queryAllByType(View).find((element) => element.instance === measuredView);
}
