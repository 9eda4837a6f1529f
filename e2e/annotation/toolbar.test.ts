import { expect, test } from './testing/fixtures';

const SMALL_PHONE = { contextOptions: { viewport: { width: 320, height: 568 } } };

async function expectReachableControls({ page }) {
  const controls = page
    .getByRole('radio')
    .or(page.getByRole('switch'))
    .or(page.getByRole('button'));
  await expect(controls).toHaveCount(17);
  for (const control of await controls.all()) {
    await expect(control).toBeInViewport({ ratio: 1 });
    const { width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
}

test('every control fits a small phone in portrait and landscape', async ({ joinAuthor }) => {
  const canvas = await joinAuthor('Teacher', SMALL_PHONE);
  await canvas.phone.startBroadcast();
  await canvas.openAnnotation();
  await expectReachableControls(canvas.phone);
  await canvas.rotateToLandscape();
  await expectReachableControls(canvas.phone);
});
