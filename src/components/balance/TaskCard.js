import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useChoreTypes } from '../../hooks/useChoreTypes';
import { useParentLookup } from '../../hooks/useFamily';
import { getTaskAppearance } from '../../i18n/balanceText';
import { formatDuration, joinList } from '../../i18n/formatters';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import TaskBars from './TaskBars';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';

const COLLAPSED_TASK_COUNT = 5;
const CHART_WIDTH_RATIO = 0.54;

/** Shows each parent's minutes for each of a balance summary's `tasks`, the longest first. */
export default function TaskCard({ tasks }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getParent = useParentLookup();
  const choreTypes = useChoreTypes();
  const [isExpanded, setIsExpanded] = useState(false);
  const innerWidth = useCardContentWidth();
  const maxMinutes = Math.max(
    ...tasks.flatMap(({ shares }) => shares.map(({ minutes }) => minutes)),
  );

  function renderTask(task) {
    const { title, icon, tone } = getTaskAppearance(task, choreTypes);
    const figures = joinList(
      task.shares.map(({ uid, minutes }) => `${getParent(uid).name} ${formatDuration(minutes)}`),
    );
    return (
      <View
        key={task.id}
        accessible
        role="img"
        aria-label={t('balance.chartLabel', { title, figures })}
        style={styles.row}
      >
        <Icon name={icon} color={tone} />
        <AppText size="small" style={styles.name}>
          {title}
        </AppText>
        <TaskBars
          shares={task.shares}
          maxMinutes={maxMinutes}
          width={Math.round(innerWidth * CHART_WIDTH_RATIO)}
          fontScale={fontScale}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" weight="bold" style={styles.name}>
          {t('balance.tasksTitle')}
        </AppText>
        {tasks[0].shares.map(({ uid }) => (
          <Avatar key={uid} uid={uid} size={20} />
        ))}
      </View>
      {(isExpanded ? tasks : tasks.slice(0, COLLAPSED_TASK_COUNT)).map(renderTask)}
      {tasks.length > COLLAPSED_TASK_COUNT && (
        <Button
          variant="link"
          label={
            isExpanded
              ? t('balance.fewerTasks')
              : t('balance.allTasks', { taskCount: tasks.length })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The bar chart lays out a rotated box that is larger than its bars.
  card: { gap: SPACING.md, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  toggle: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
