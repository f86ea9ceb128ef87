import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Welcome: undefined;
  Home: undefined;
  CameraSetup: undefined;
  CameraActive: undefined;
  ViewerScan: undefined;
  Ready: undefined;
  ViewerLive: undefined;
  Summary: undefined;
  SleepSounds: undefined;
  Paywall: undefined;
  Settings: undefined;
  Licenses: undefined;
};

export const useAppNavigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>;
