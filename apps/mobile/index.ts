import './services/ride/tracker';
import 'expo-router/entry';
