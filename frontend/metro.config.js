const { getDefaultConfig } = require('expo/metro-config');

// react-native-paper requires its default icon set as an optional dependency, with a 1.3 MB font.
// AppThemeProvider gives Paper Ionicons instead, so that set is never rendered.
const UNUSED_ICON_SET = /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/;

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_SET].flat();

module.exports = config;
