/* global document */

/* On the sales page: playing the welcome video opens the chat under it, and its end leads there. */

const video = document.querySelector('video');
const chat = document.querySelector('details');

if (video && chat) {
  video.addEventListener('play', () => (chat.open = true));
  video.addEventListener('ended', () => {
    chat.open = true;
    chat.scrollIntoView({ block: 'nearest', behavior: 'smooth' });
  });
}
