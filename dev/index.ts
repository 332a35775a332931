import 'expo';
import './page.css';
import { startDevApp } from './start-dev-app';

void startDevApp();
