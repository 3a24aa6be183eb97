import ExportScreen from '../../screens/main/transfer/ExportScreen';
import ImportScreen from '../../screens/main/transfer/ImportScreen';

export default { screens: { Import: ImportScreen, Export: ExportScreen } };
