import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

// An iPad says that it can open tel: addresses, and hands them to FaceTime.
export const canPlaceCalls = async () =>
  !(Platform.OS === 'ios' && Platform.isPad) && Linking.canOpenURL('tel:0');

export const placeCall = (dialString: string) => Linking.openURL(`tel:${dialString}`);

export const startText = (phone: string) => Linking.openURL(`sms:${phone}`);
