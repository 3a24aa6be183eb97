/** The Material Community icons that a chore type can have, each with its theme tone. */
export const CHORE_ICON_TONES = {
  'basket-outline': 'primary',
  'washing-machine': 'bath',
  'baby-bottle-outline': 'bottle',
  'bag-personal-outline': 'play',
  'pot-steam-outline': 'food',
  'cart-outline': 'diaper',
  'calendar-check-outline': 'medicine',
  stove: 'breast',
  'silverware-clean': 'bath',
  broom: 'play',
  'baby-carriage': 'sleep',
  'file-document-edit-outline': 'diaper',
  'lightbulb-on-outline': 'bottle',
  'trash-can-outline': 'play',
  'tshirt-crew-outline': 'breast',
  'hospital-building': 'medicine',
  'car-outline': 'bath',
  paw: 'food',
};

export const DEFAULT_CHORE_ICON = 'basket-outline';
