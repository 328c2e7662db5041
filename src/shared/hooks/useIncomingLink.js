import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useAdapters } from './useAdapters';

const IncomingLinkContext = createContext(null);

function parseLink(url) {
  const magicToken = url?.match(/\/magic-link\/?\?token=([\w-]+)/)?.[1];
  const joinCode = url?.match(/\/join\/([A-Za-z0-9]{8})\b/)?.[1];
  return magicToken || joinCode ? { magicToken, joinCode } : null;
}

/** Holds what deep links carried until a screen uses it, so that a join code survives sign-up. */
export function IncomingLinkProvider({ children }) {
  const { links } = useAdapters();
  const [values, setValues] = useState({});

  useEffect(
    () =>
      links.subscribeToUrls((url) => {
        const link = parseLink(url);
        if (link) {
          setValues(({ joinCode }) => ({ ...link, joinCode: link.joinCode ?? joinCode }));
        }
      }),
    [links],
  );

  const actions = useMemo(
    () => ({
      clearMagicToken: () => setValues(({ joinCode }) => ({ joinCode })),
      clearJoinCode: () => setValues(({ magicToken }) => ({ magicToken })),
    }),
    [],
  );
  const context = useMemo(() => ({ ...values, ...actions }), [values, actions]);
  return <IncomingLinkContext value={context}>{children}</IncomingLinkContext>;
}

/** Returns `{ magicToken, joinCode, clearMagicToken, clearJoinCode }`. */
export function useIncomingLink() {
  return useContext(IncomingLinkContext);
}
