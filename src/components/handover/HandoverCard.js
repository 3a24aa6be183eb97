import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createSubject } from '../../../functions/src/domain/subjects';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useMembers } from '../../hooks/useFamily';
import { useHandover } from '../../hooks/useHandover';
import { describeHandoverPeriod, listHandoverLines } from '../../i18n/handoverText';
import { selectPreviewLines } from '../../utils/handover';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ThankButton from '../thanks/ThankButton';
import HandoverLines from './HandoverLines';

function Handover({ childId, partner, openedAt }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { events, dismissHandover } = useHandover({ childId, partnerId: partner.id, openedAt });

  if (events.length === 0) {
    return null;
  }

  const lines = listHandoverLines(events, today);
  return (
    <Card testID="handover-card" style={styles.card}>
      <View style={styles.header}>
        <View aria-hidden>
          <Avatar uid={partner.id} size={32} />
        </View>
        <View style={styles.titles}>
          <AppText role="heading" weight="bold">
            {t('handover.title', { name: partner.displayName })}
          </AppText>
          <AppText size="small" color="textMuted">
            {describeHandoverPeriod(events, today)}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('handover.dismiss')}
          onPress={dismissHandover}
          style={styles.dismissButton}
        />
      </View>
      <HandoverLines
        lines={isExpanded ? lines : selectPreviewLines(lines)}
        isTruncated={!isExpanded}
      />
      <View style={styles.actions}>
        <Button
          variant="link"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'handover.collapse' : 'handover.expand')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
        <ThankButton
          variant="pill"
          refId={events[0].id}
          subject={createSubject('handover', childId)}
          style={styles.thankButton}
        />
      </View>
    </Card>
  );
}

/** Summarizes what the partner logged for `child` before the app was opened. */
export default function HandoverCard({ child, openedAt }) {
  const { partner } = useMembers();

  if (!partner || openedAt === null) {
    return null;
  }
  return <Handover childId={child.id} partner={partner} openedAt={openedAt} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  dismissButton: { marginRight: -SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
    columnGap: SPACING.md,
  },
  expandButton: { marginLeft: -SPACING.xs },
  thankButton: { maxWidth: '100%' },
});
