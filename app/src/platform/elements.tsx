/** What the kit lays out and writes with. The web has lighter ones than react-native-web's. */
export { Text as Words, View as Box } from 'react-native';
