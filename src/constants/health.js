/**
 * Each measurement's field, unit and the decimal places that it shows. The keys name the columns of
 * growthCurve.json.
 */
export const GROWTH_METRICS = {
  weight: { field: 'weightKg', unit: 'kg', minDecimals: 2, maxDecimals: 3 },
  height: { field: 'heightCm', unit: 'cm', minDecimals: 1, maxDecimals: 2 },
  head: { field: 'headCm', unit: 'cm', minDecimals: 1, maxDecimals: 2 },
};

export const TEMPERATURE_METRIC = { unit: '°C', minDecimals: 1, maxDecimals: 2 };

/** The last month of each range of the growth chart. */
export const GROWTH_CHART_MONTHS = [12, 36, 72];

/** The day count of each range of the temperature chart. The longest fits in RECENT_HISTORY_MS. */
export const ILLNESS_CHART_DAYS = [3, 7, 30];

/** The keys that `IllnessEntry.symptoms` stores. Any other string is shown as typed. */
export const SYMPTOMS = [
  'fever',
  'cough',
  'runnyNose',
  'vomiting',
  'diarrhea',
  'rash',
  'poorAppetite',
  'lowEnergy',
  'soreThroat',
  'wheezing',
  'constipation',
  'seizure',
];

export const HEALTH_ICONS = {
  growth: { icon: 'ruler', tone: 'diaper' },
  vaccine: { icon: 'needle', tone: 'primary' },
  givenVaccine: { icon: 'shield-check-outline', tone: 'diaper' },
  illness: { icon: 'thermometer', tone: 'food' },
};
