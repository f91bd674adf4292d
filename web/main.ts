/// <reference types="vite/client" />
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import '../index.js';
import './page.css';

AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
