/** `User.colour` stores the light value; the dark theme shows the matching dark value. */
export const PARENT_COLOURS = [
  { name: 'orange', light: '#c8481f', dark: '#ff9d78' },
  { name: 'blue', light: '#2563d4', dark: '#86b0ff' },
  { name: 'green', light: '#1f7a4d', dark: '#7fd4a6' },
  { name: 'pink', light: '#bf2f72', dark: '#f79ac4' },
  { name: 'purple', light: '#7d44c9', dark: '#c9a8ff' },
  { name: 'teal', light: '#0b7586', dark: '#72d2e2' },
];

export function findUnusedColour(usedColours) {
  return PARENT_COLOURS.find(({ light }) => !usedColours.includes(light)).light;
}
