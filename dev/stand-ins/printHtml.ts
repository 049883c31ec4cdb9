export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = 'Print preview';
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
