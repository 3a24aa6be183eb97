import { useTranslation } from 'react-i18next';
import { getAllergenName } from '../../i18n/careText';
import { joinList } from '../../i18n/formatters';
import { CAUTION_GROUPS } from '../../utils/foodCautions';
import AppText from '../common/AppText';
import Banner from '../common/Banner';

function getCautionKind({ allergenGroup, isChildAllergen }) {
  if (isChildAllergen) {
    return 'childAllergen';
  }
  const { category } = CAUTION_GROUPS.get(allergenGroup);
  return { infant_botulism: 'honey', choking: 'choking' }[category] ?? 'allergen';
}

/** Returns one `{ kind, food, groups }` for each food and kind, in the order of `cautions`. */
function groupCautions(cautions) {
  const lines = new Map();
  for (const caution of cautions) {
    const kind = getCautionKind(caution);
    const key = `${kind}/${caution.food}`;
    const groups = [...(lines.get(key)?.groups ?? []), caution.allergenGroup];
    lines.set(key, { kind, food: caution.food, groups });
  }
  return [...lines.values()];
}

/** The red allergy alert for the result of `findFoodCautions`. `children` go at its end. */
export default function CautionBanner({ cautions, childName, children }) {
  const { t } = useTranslation();
  const childGroups = [
    ...new Set(cautions.filter((item) => item.isChildAllergen).map((item) => item.allergenGroup)),
  ];
  const listNames = (groups) => joinList(groups.map(getAllergenName));
  const title =
    childGroups.length > 0
      ? t('cautions.childTitle', {
          count: childGroups.length,
          allergens: listNames(childGroups),
          name: childName,
        })
      : t('cautions.generalTitle');

  return (
    <Banner tone="danger" icon="alert-octagon" title={title}>
      {groupCautions(cautions).map(({ kind, food, groups }) => (
        <AppText key={`${kind}/${food}`} size="small">
          {t(`cautions.${kind}`, { food, allergens: listNames(groups).toLowerCase() })}
        </AppText>
      ))}
      <AppText size="small">{t('cautions.advice')}</AppText>
      {children}
    </Banner>
  );
}
