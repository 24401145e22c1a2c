import 'expo-router/entry';
import { catchUp } from '@/api/background';
import { runInBackground } from '@/device/background-task';

// Routes are not loaded when the system starts the app for its task alone, so it is defined here.
void runInBackground(catchUp);
