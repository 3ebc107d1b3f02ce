import { useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { EditorHostContext } from './Components/JsonEditor/EditorHostContext';
import { AppRoot } from './routes/AppRoot';
import type { Services } from './services/Services';
import { createAppStore } from './store/createAppStore';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <Provider store={store}>
      <EditorHostContext value={services.EditorHost}>
        <AppRoot />
      </EditorHostContext>
    </Provider>
  );
}
