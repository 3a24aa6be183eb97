import { useTranslation } from 'react-i18next';
import AppText from './AppText';

export default function Disclaimer({ style }) {
  const { t } = useTranslation();
  return (
    <AppText size="small" color="textMuted" isCentered style={style}>
      {t('common.disclaimer')}
    </AppText>
  );
}
