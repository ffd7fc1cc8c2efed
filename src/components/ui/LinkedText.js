import { openExternalUrl } from '../../lib/externalApps';
import { splitLinks } from '../../lib/links';
import { AppText } from './AppText';

/** Selectable text whose web addresses and phone numbers are links. */
export function LinkedText({ children }) {
  return (
    <AppText selectable className="px-1">
      {splitLinks(children).map(({ text, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            color="accentText"
            className="underline"
            onPress={() => openExternalUrl(url)}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
