import { getButton } from './actions';

export function getMemoryCards(page) {
  return page.getByTestId('memory-card').filter({ visible: true });
}

/** Presses the button `buttonName` and answers the photo picker with the bytes of `buffer`. */
export async function choosePhoto(page, buffer, buttonName = 'Choose photo') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
