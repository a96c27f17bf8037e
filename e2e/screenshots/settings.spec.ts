import { defineScene } from './scene';

defineScene('settings-free', '/settings?data=7');
defineScene('settings-pro', '/settings?data=7&plan=pro');
defineScene('settings-language', '/settings', ({ pressControl }) => pressControl('settings.language'));
defineScene('settings-privacy', '/privacy');
defineScene('settings-disclaimer', '/disclaimer');
