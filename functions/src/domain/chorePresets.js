/** The chore types of a new family. `icon` names a Material Community icon. */
const CHORE_PRESETS = [
  { presetKey: 'laundry', defaultMin: 20, icon: 'washing-machine' },
  { presetKey: 'bottleWashing', defaultMin: 10, icon: 'baby-bottle-outline' },
  { presetKey: 'daycarePrep', defaultMin: 15, icon: 'bag-personal-outline' },
  { presetKey: 'babyFood', defaultMin: 30, icon: 'pot-steam-outline' },
  { presetKey: 'shopping', defaultMin: 40, icon: 'cart-outline' },
  { presetKey: 'appointments', defaultMin: 15, icon: 'calendar-check-outline' },
  { presetKey: 'cooking', defaultMin: 40, icon: 'stove' },
  { presetKey: 'dishes', defaultMin: 15, icon: 'silverware-clean' },
  { presetKey: 'cleaning', defaultMin: 20, icon: 'broom' },
  { presetKey: 'daycareRun', defaultMin: 30, icon: 'baby-carriage' },
  { presetKey: 'paperwork', defaultMin: 20, icon: 'file-document-edit-outline' },
  { presetKey: 'planning', defaultMin: 20, icon: 'lightbulb-on-outline' },
];

/**
 * Returns the preset `choreTypes` documents. `name` is empty until a parent renames the type, so
 * each parent reads it in their own language. `createdAt` gives the display order.
 */
export function createPresetChoreTypes(createdAt) {
  return CHORE_PRESETS.map((preset, index) => ({
    ...preset,
    id: preset.presetKey,
    name: '',
    archived: false,
    createdAt: createdAt + index,
  }));
}
