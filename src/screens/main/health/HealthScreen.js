import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChildSwitcher from '../../../components/children/ChildSwitcher';
import NoChildState from '../../../components/children/NoChildState';
import Disclaimer from '../../../components/common/Disclaimer';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import SegmentedTabs from '../../../components/common/SegmentedTabs';
import GrowthSection from '../../../components/health/GrowthSection';
import IllnessSection from '../../../components/health/IllnessSection';
import VaccineSection from '../../../components/health/VaccineSection';
import { SPACING } from '../../../constants/theme';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useIsTabVisible } from '../../../hooks/useIsTabVisible';

const SECTIONS = { growth: GrowthSection, vaccines: VaccineSection, illness: IllnessSection };

function HealthContent({ navigation, section }) {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const Section = SECTIONS[section];

  if (!child) {
    return (
      <Screen header={<ScreenHeader title={t('health.title')} />}>
        <NoChildState />
        <Disclaimer />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        title={t('health.title')}
        subtitle={<ChildSwitcher child={child} />}
        action={{
          icon: 'export-variant',
          label: t('health.export.button'),
          onPress: () => navigation.navigate('HealthReport', { childId: child.id }),
        }}
      />
      <SegmentedTabs
        options={Object.keys(SECTIONS).map((value) => ({
          value,
          label: t(`health.sections.${value}`),
        }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </View>
  );

  return <Section key={child.id} child={child} header={header} />;
}

/** The shown section is the route parameter `section`, so that a reminder can set it. */
export default function HealthScreen({ navigation, route }) {
  const section = route.params?.section ?? 'growth';
  return useIsTabVisible() && <HealthContent navigation={navigation} section={section} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
