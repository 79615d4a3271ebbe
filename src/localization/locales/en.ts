import ads from './en/ads.json';
import common from './en/common.json';
import editor from './en/editor.json';
import history from './en/history.json';
import home from './en/home.json';
import learn from './en/learn.json';
import questions from './en/questions.json';
import result from './en/result.json';
import scan from './en/scan.json';
import settings from './en/settings.json';

export default { ads, common, editor, history, home, learn, questions, result, scan, settings };
