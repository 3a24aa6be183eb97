import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useChoreTypes } from '../../hooks/useChoreTypes';
import { useToday } from '../../hooks/useClock';
import { useParentLookup, useUid } from '../../hooks/useFamily';
import { useTheme } from '../../hooks/useTheme';
import { getSubjectAppearance, THANK_YOU_STYLE } from '../../i18n/balanceText';
import { formatDateTime, joinDetails } from '../../i18n/formatters';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

function getTitleKey({ fromId, toId }, uid) {
  if (fromId === uid) {
    return 'thanks.sentTo';
  }
  return toId === uid ? 'thanks.receivedFrom' : 'thanks.exchanged';
}

/** The sender can open a thank-you to edit or delete it. */
function ThankYouRow({ thankYou, isNew }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const uid = useUid();
  const getParent = useParentLookup();
  const subject = getSubjectAppearance(thankYou.subject, useChoreTypes());
  const { id, fromId, toId, note, at, syncStatus } = thankYou;
  const names = { sender: getParent(fromId).name, recipient: getParent(toId).name };

  return (
    <ListRow
      testID="thank-you-row"
      {...THANK_YOU_STYLE}
      title={t(getTitleKey(thankYou, uid), names)}
      detail={joinDetails([isNew && t('thanks.new'), subject?.title, formatDateTime(at, today)])}
      uid={fromId}
      syncStatus={syncStatus}
      onPress={
        fromId === uid ? () => navigation.navigate('ThankYou', { thankYouId: id }) : undefined
      }
      style={isNew && { backgroundColor: colors.primaryTint }}
    >
      {note !== '' && <AppText style={styles.note}>{note}</AppText>}
    </ListRow>
  );
}

export default memo(ThankYouRow);

const styles = StyleSheet.create({
  note: { marginTop: SPACING.xs },
});
