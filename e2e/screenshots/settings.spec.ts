import { defineScene } from './scene';

defineScene('settings-free', '/settings?data=7');
defineScene('settings-pro', '/settings?data=7&plan=pro');
defineScene('settings-language', '/settings', ({ pressControl }) => pressControl('settings.language'));
defineScene('settings-privacy', '/privacy');
defineScene('settings-disclaimer', '/disclaimer');

defineScene('render-error', '/settings?data=7', async ({ page, pressControl, waitForText }) => {
  // Upcoming parses each deadline's date as it renders.
  await page.evaluate(() => {
    Date.parse = () => {
      throw new Error('Date.parse failed');
    };
  });
  await pressControl('tabs.upcoming', 'tab');
  await waitForText('failure.renderTitle');
  // Only a development build has this overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
});
