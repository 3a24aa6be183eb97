/**
 * Each care type's icon, theme tone and default task minutes. The task minutes of a sleep are its
 * settle minutes. `task` groups the types in Balance.
 */
export const CARE_TYPES = {
  breast: { icon: 'mother-nurse', tone: 'breast', taskMinutes: 20, task: 'feed' },
  bottle: { icon: 'baby-bottle-outline', tone: 'bottle', taskMinutes: 20, task: 'feed' },
  sleep: { icon: 'moon-waning-crescent', tone: 'sleep', taskMinutes: 0, task: 'sleep' },
  diaper: { icon: 'human-baby-changing-table', tone: 'diaper', taskMinutes: 5, task: 'diaper' },
  food: { icon: 'bowl-mix-outline', tone: 'food', taskMinutes: 20, task: 'food' },
  bath: { icon: 'bathtub-outline', tone: 'bath', taskMinutes: 20, task: 'bath' },
  play: { icon: 'teddy-bear', tone: 'play', taskMinutes: 15, task: 'play' },
  pumping: { icon: 'cup-water', tone: 'breast', taskMinutes: 20, task: 'pumping' },
  medicine: { icon: 'pill', tone: 'medicine', taskMinutes: 5, task: 'medicine' },
  potty: { icon: 'toilet', tone: 'diaper', taskMinutes: 5, task: 'potty' },
  note: { icon: 'note-text-outline', tone: 'primary', taskMinutes: 0, task: 'note' },
};

/** A record of these types says nothing without its text, so they open a form before saving. */
export const FORM_FIRST_TYPES = ['medicine', 'note'];

export const BREAST_SIDES = ['l', 'r', 'both'];
export const DIAPER_KINDS = ['wet', 'dirty', 'both'];
