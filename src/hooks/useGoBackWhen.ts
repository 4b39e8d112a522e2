import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once `condition` holds, such as when the record that it shows is deleted. */
export function useGoBackWhen(condition: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (condition) navigation.goBack();
  }, [condition, navigation]);
}
