import { defineScene } from './scene';

defineScene('tags-empty', '/tags');
defineScene('tags-awkward', '/tags?data=awkward');
defineScene('tags-edit', '/tags?data=7', ({ page }) => page.getByRole('button').nth(-2).click());

defineScene('tags-new-invalid', '/tags?data=7', async ({ page, pressControl }) => {
  await pressControl('tags.new');
  await page.getByRole('dialog').getByRole('textbox').fill('a;b');
  await pressControl('common.save');
});
