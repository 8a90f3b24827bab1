import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUserServices } from '../contexts/ServicesContext';
import { useFieldworkState } from './useFieldwork';

/**
 * Reopens the question whose camera was open when Android killed the app. That question shows the
 * recovered photo, or asks for a retake. Call it in the first screen of the inspector's stack.
 */
export function useCaptureRecovery(): void {
  const navigation = useNavigation();
  const { fieldwork } = useUserServices();
  const interruptedCapture = useFieldworkState((state) => state.interruptedCapture);
  useEffect(() => {
    if (!interruptedCapture) return;
    navigation.navigate('FormFill', interruptedCapture);
    fieldwork.dismissInterruptedCapture();
  }, [fieldwork, interruptedCapture, navigation]);
}
