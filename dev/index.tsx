// NativeWind's browser runtime throws unless this style sheet loads first. So this file imports
// no component, and leaves @expo/metro-runtime, which does, to startPreview.
import '../global.css';
// Installs the loader behind `import()`.
import 'expo';

import './shell/shell.css';
import './system/system.css';
import { parseLaunchOptions } from './launchOptions';
import { isInsideFrame, showFrame } from './shell/frame';

const MIN_FRAMED_WINDOW_WIDTH = 860;

const options = parseLaunchOptions(window.location.search);
const hasRoomForFrame = options.frame !== 'off' && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;

// A process starts at its first screen, and the router reads the URL when it is imported.
window.history.replaceState(null, '', `/${window.location.search}`);

if (hasRoomForFrame && !isInsideFrame()) showFrame();
else void import('./startPreview').then(({ startPreview }) => startPreview(options));
