// Redraws app/assets/icon.png: the Recovery ring around a rising line.
import sharp from 'sharp';

const ICON = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" fill="none" stroke-linecap="round" stroke-linejoin="round">
  <linearGradient id="ground" x2="0" y2="1"><stop stop-color="#232329"/><stop offset="1" stop-color="#060607"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#ground)"/>
  <path d="M279 775a330 330 0 1 1 466 0" stroke="#3a3a42" stroke-width="92"/>
  <path d="M279 775a330 330 0 1 1 543-346" stroke="#0485f7" stroke-width="92"/>
  <path d="M362 612l96-104 78 70 126-140" stroke="#fcfcfc" stroke-width="64"/>
</svg>`;

// The App Store refuses an icon with an alpha channel.
void sharp(Buffer.from(ICON)).removeAlpha().png({ palette: true }).toFile('app/assets/icon.png');
