// Import this before a library that reads the platform as it loads. Jest defaults to iOS.
import { Platform } from 'react-native';

Platform.OS = 'android';
