import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { browserServices } from './browserServices';
import { PreviewPage } from './PreviewPage';

const MIN_PREVIEW_WIDTH = 760;

// `?server=3001` points this tab at another local server process.
const serverPort = Number(new URLSearchParams(window.location.search).get('server'));
const apiUrl = serverPort
  ? `http://127.0.0.1:${serverPort}`
  : (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000');

// A wide window shows the preview page, which loads this same entry in a phone-sized frame.
const showsPreviewPage = window.self === window.top && window.innerWidth >= MIN_PREVIEW_WIDTH;

function DevRoot() {
  return showsPreviewPage ? (
    <PreviewPage apiUrl={apiUrl} />
  ) : (
    <App apiUrl={apiUrl} services={browserServices} />
  );
}

registerRootComponent(DevRoot);
