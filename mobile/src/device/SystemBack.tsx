import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button the meaning of the screen's own, while that screen is in front. */
export function SystemBack({ onPress }: { onPress: () => unknown }): null {
  useFocusEffect(
    useCallback(() => {
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => listening.remove();
    }, [onPress]),
  );
  return null;
}
