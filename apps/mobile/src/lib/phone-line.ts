import * as Linking from 'expo-linking';

export const canPlaceCalls = () => Linking.canOpenURL('tel:0');

export const placeCall = (dialString: string) => Linking.openURL(`tel:${dialString}`);
