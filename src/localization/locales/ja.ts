import ads from './ja/ads.json';
import common from './ja/common.json';
import editor from './ja/editor.json';
import history from './ja/history.json';
import home from './ja/home.json';
import learn from './ja/learn.json';
import questions from './ja/questions.json';
import result from './ja/result.json';
import scan from './ja/scan.json';
import settings from './ja/settings.json';

export default { ads, common, editor, history, home, learn, questions, result, scan, settings };
