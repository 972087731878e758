import { openPreview } from '../../playwright/preview.js';

export default async function startPreview() {
  const preview = await openPreview();
  await preview.build();
  return preview.close;
}
