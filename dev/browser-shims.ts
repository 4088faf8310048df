import { Appearance, type ColorSchemeName } from 'react-native';
import { buildMailUrl, openContactUrl } from '../src/hooks/contact-links';

// react-native-web doesn't define this. In a browser it themes scroll bars and form controls.
Object.assign(Appearance, {
  setColorScheme: (scheme: ColorSchemeName) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
});

// react-native-web's Share needs the Web Share API. Browsers without it open an e-mail instead.
navigator.share ??= (data) => openContactUrl(buildMailUrl('', { body: data?.text ?? '' }));
