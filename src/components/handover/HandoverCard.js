import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createSubject } from '../../../functions/src/domain/subjects';
import { CARE_TYPES } from '../../constants/careTypes';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useMembers } from '../../hooks/useFamily';
import { useHandover } from '../../hooks/useHandover';
import { useOpenedAt } from '../../hooks/useOpenedAt';
import { formatRecentTime, listHandoverLines } from '../../i18n/handoverText';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ThankButton from '../thanks/ThankButton';

function HandoverLine({ type, label, text }) {
  const { icon, tone } = CARE_TYPES[type];
  return (
    <View testID="handover-line" style={styles.line}>
      <Icon name={icon} size={18} color={tone} />
      <AppText size="small" style={styles.texts}>
        <AppText size="small" weight="bold">{`${label} `}</AppText>
        {text}
      </AppText>
    </View>
  );
}

function Handover({ childId, partner, openedAt }) {
  const { t } = useTranslation();
  const today = useToday();
  const { events, dismissHandover } = useHandover({ childId, partnerId: partner.id, openedAt });

  if (events.length === 0) {
    return null;
  }

  const firstEvent = events.at(-1);
  return (
    <Card testID="handover-card" style={styles.card}>
      <View style={styles.header}>
        <View aria-hidden>
          <Avatar uid={partner.id} size={32} />
        </View>
        <View style={styles.texts}>
          <AppText role="heading" weight="bold">
            {t('handover.title', { name: partner.displayName })}
          </AppText>
          <AppText size="small" color="textMuted">
            {t('handover.since', {
              count: events.length,
              time: formatRecentTime(firstEvent.startAt, today),
            })}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('handover.dismiss')}
          onPress={dismissHandover}
          style={styles.dismissButton}
        />
      </View>
      {listHandoverLines(events, today).map(({ key, ...line }) => (
        <HandoverLine key={key} {...line} />
      ))}
      <ThankButton
        variant="pill"
        refId={events[0].id}
        subject={createSubject('handover', childId)}
      />
    </Card>
  );
}

/** Summarizes what the partner logged for `child` before the app was opened. */
export default function HandoverCard({ child }) {
  const { partner } = useMembers();
  const openedAt = useOpenedAt();

  if (!partner || openedAt === null) {
    return null;
  }
  return <Handover childId={child.id} partner={partner} openedAt={openedAt} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  dismissButton: { marginRight: -SPACING.md },
  line: { flexDirection: 'row', gap: SPACING.sm },
});
