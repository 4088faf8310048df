import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to a folder if it is in the stack, and otherwise pushes it. */
export function useOpenFolder(): (folderId: string | null) => void {
  const navigation = useNavigation();
  return (folderId) =>
    navigation.navigate('Documents', { folderId: folderId ?? undefined }, { pop: true });
}
