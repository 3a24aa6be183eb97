import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../src/components/common/AppText';
import Button from '../../src/components/common/Button';
import ListRow from '../../src/components/common/ListRow';
import Input from '../../src/components/forms/Input';
import { CONTENT_STYLE, SPACING } from '../../src/constants/theme';
import { useTheme } from '../../src/hooks/useTheme';
import { TEST_ACCOUNTS } from './testAccounts';
import { useAccountPickerStore } from './testSignIn';

export default function TestAccountPicker() {
  const { colors } = useTheme();
  const { choose } = useAccountPickerStore();
  const [accountId, setAccountId] = useState('');
  if (!choose) {
    return null;
  }

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={styles.content}
    >
      <AppText size="heading" weight="bold">
        Choose a test account
      </AppText>
      <Input
        label="Another account id"
        placeholder="Another account id, then Enter"
        autoCapitalize="none"
        value={accountId}
        onChangeText={setAccountId}
        onSubmitEditing={() => choose(accountId.trim() || null)}
      />
      {TEST_ACCOUNTS.map(({ id, label }) => (
        <ListRow key={id} icon="account" title={label} onPress={() => choose(id)} />
      ))}
      <Button variant="secondary" label="Cancel" onPress={() => choose(null)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_STYLE, gap: SPACING.sm, paddingVertical: 64 },
});
