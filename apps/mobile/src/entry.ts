// First, because its listeners must come before the router's.
import './platform/page';
import 'expo-router/entry';
