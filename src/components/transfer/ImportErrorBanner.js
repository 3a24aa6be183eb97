import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatters';
import { getErrorMessage } from '../../services/errorService';
import { ImportError } from '../../utils/import/ImportError';
import Banner from '../common/Banner';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** Says why an input was refused. For an ambiguous date it offers the possible readings. */
export default function ImportErrorBanner({ error, onChooseDateOrder }) {
  const { t } = useTranslation();
  const { fileName, choices, ...values } = error.values ?? {};
  const refusalTitle = t(fileName ? 'import.refusedFile' : 'import.refused', { fileName });
  const message =
    error instanceof ImportError
      ? t(`import.errors.${error.reason}`, values)
      : getErrorMessage(error);

  return (
    <Banner
      tone={choices ? 'warning' : 'danger'}
      icon={choices ? 'calendar-question' : 'alert-circle-outline'}
      title={choices ? t('import.checkDates') : refusalTitle}
      message={message}
    >
      {choices && (
        <ChipRow>
          {choices.map(({ dateOrder, date }) => (
            <Chip
              key={dateOrder}
              tone="warning"
              isSelected
              label={formatDate(date, 'long')}
              onPress={() => onChooseDateOrder(dateOrder)}
            />
          ))}
        </ChipRow>
      )}
    </Banner>
  );
}
