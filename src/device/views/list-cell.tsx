/** FlashList's default cell. TalkBack and VoiceOver order the cells by their position on screen. */
export { View as ListCell } from 'react-native';
