import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { logError } from '../../services/errorService';
import EmptyState from '../common/EmptyState';

function ErrorFallback({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="sprout-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Replaces screens that fail to render. The sync engine runs outside of it and keeps sending. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    logError(error);
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
