import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { PARENT_COLOURS } from '../../functions/src/domain/parentColours';
import { selectFamily, selectMembers } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useSessionStore } from '../stores/sessionStore';
import { useTheme } from './useTheme';

export function useFamily() {
  return useFamilyDataStore(selectFamily);
}

export function useUid() {
  return useSessionStore((state) => state.uid);
}

/** Returns `{ members, me, partner }`. `partner` is undefined until a second parent joins. */
export function useMembers() {
  const uid = useUid();
  const members = useFamilyDataStore(useShallow(selectMembers));
  return {
    members,
    me: members.find((member) => member.id === uid),
    partner: members.find((member) => member.id !== uid),
  };
}

/** Returns a function from a uid to `{ name, color, isFormer }` in the current theme and language. */
export function useParentLookup() {
  const { t } = useTranslation();
  const { members } = useMembers();
  const { scheme, colors } = useTheme();

  return function getParent(uid) {
    const member = members.find(({ id }) => id === uid);
    if (!member) {
      return { name: t('common.formerMember'), color: colors.formerMember, isFormer: true };
    }
    const colour = PARENT_COLOURS.find(({ light }) => light === member.colour);
    return { name: member.displayName, color: colour?.[scheme] ?? member.colour, isFormer: false };
  };
}
