// The system can start the app for this task alone, so it is defined before any screen.
import '@/device/backgroundTask';
import 'expo-router/entry';
