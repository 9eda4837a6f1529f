import { Provider } from 'react-redux';

import { App } from './components/App';
import { ReceiverContext } from './components/hooks';
import { createReceiver } from './createReceiver';
import { renderPage } from './renderPage';
import { createStore } from './store/store';
import { holdWakeLock } from './wakeLock';
import './styles/display.css';
import './styles/lobby.css';
import './styles/stage.css';
import './styles/manage.css';

const store = createStore();

holdWakeLock();
renderPage(
  <Provider store={store}>
    <ReceiverContext value={createReceiver(store)}>
      <App />
    </ReceiverContext>
  </Provider>,
);
