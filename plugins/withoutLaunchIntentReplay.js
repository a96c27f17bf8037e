const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.action = android.content.Intent.ACTION_MAIN`;

/**
 * Android recreates an activity with the intent that first launched it, so expo-sharing would deliver the share of a
 * cold start again. A new share to an existing task arrives through `onNewIntent`, which this does not affect.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutLaunchIntentReplay(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'withoutLaunchIntentReplay',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
