import { renderPage } from '../renderPage';

import { JoinPage } from './JoinPage';
import './join.css';

renderPage(<JoinPage />);
