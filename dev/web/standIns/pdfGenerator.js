import axios from 'axios';
import {writeBlob} from './files';

export const pdfGenerator = {
  // Chromium takes the margins from the HTML's @page rule.
  async generatePdf({html, path}) {
    const {data} = await axios.post('/print-pdf', html, {headers: {'Content-Type': 'text/html'}, responseType: 'blob'});
    await writeBlob(path, data);
  },
};
