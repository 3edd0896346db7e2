{{/* icon draws the symbol whose name it is given. */}}
{{define "icon"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><use href="#icon-{{.}}"/></svg>{{end}}

{{define "icon-symbols"}}
<svg hidden>
  <symbol id="icon-receipt"><path d="M5.5 3h13v18l-3.2-1.8L12 21l-3.3-1.8L5.5 21zM9 8h6M9 12h6"/></symbol>
  <symbol id="icon-pie"><circle cx="12" cy="12" r="9"/><path d="M12 3v9l-7.5 5"/></symbol>
  <symbol id="icon-cash"><rect x="2.5" y="5" width="19" height="11.5" rx="2"/><circle cx="12" cy="10.75" r="2.6"/><path d="M6 10.75h.1M17.9 10.75h.1M4.5 19.5h15"/></symbol>
  <symbol id="icon-car"><path d="M3.5 11.5l2.2-5.3A2 2 0 0 1 7.5 5h9a2 2 0 0 1 1.8 1.2l2.2 5.3V19h-3v-2.2h-11V19h-3zM4.2 10.5h15.6M7 13.7h1M16 13.7h1"/></symbol>
  <symbol id="icon-document"><path d="M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9zM13 3v6h6M9 13h6M9 17h6"/></symbol>
  <symbol id="icon-upload"><path d="M8 17H6.5a4 4 0 0 1-.4-8 6 6 0 0 1 11.7 0 4 4 0 0 1-.3 8H16M12 20.5V11m-3 3l3-3 3 3"/></symbol>
  <symbol id="icon-download"><path d="M12 4v11m-4-4l4 4 4-4M4 16v2a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-2"/></symbol>
  <symbol id="icon-clock"><circle cx="12" cy="12" r="9"/><path d="M12 7v5.5h4.5"/></symbol>
  <symbol id="icon-settings"><circle cx="12" cy="12" r="3"/><path d="M10.2 3h3.6l.5 2.6 2.1 1.2 2.5-.9 1.8 3.2-2 1.7v2.4l2 1.7-1.8 3.2-2.5-.9-2.1 1.2-.5 2.6h-3.6l-.5-2.6-2.1-1.2-2.5.9-1.8-3.2 2-1.7v-2.4l-2-1.7 1.8-3.2 2.5.9 2.1-1.2z"/></symbol>
  <symbol id="icon-gauge"><path d="M5.6 19.4a9 9 0 1 1 12.8 0M12 14l4-4.5"/><circle cx="12" cy="14" r="1"/></symbol>
  <symbol id="icon-bolt"><path d="M13.5 2.5L5 13.5h6.5l-1 8 8.5-11h-6.5z"/></symbol>
  <symbol id="icon-lock"><rect x="5" y="10.5" width="14" height="10" rx="2"/><path d="M8.5 10.5V7a3.5 3.5 0 0 1 7 0v3.5"/></symbol>
  <symbol id="icon-search"><circle cx="10.5" cy="10.5" r="6.5"/><path d="M15.5 15.5L20 20"/></symbol>
  <symbol id="icon-zoom-in"><use href="#icon-zoom-out"/><path d="M10.5 8v5"/></symbol>
  <symbol id="icon-zoom-out"><use href="#icon-search"/><path d="M8 10.5h5"/></symbol>
  <symbol id="icon-rotate"><path d="M19.5 14a8 8 0 1 1-2-7.6L20 9m0-5v5h-5"/></symbol>
  <symbol id="icon-open"><path d="M14 4h6v6m0-6l-9 9M18 14v4a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2h4"/></symbol>
  <symbol id="icon-sign-out"><path d="M14 7V6a2 2 0 0 0-2-2H6a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-1M10 12h11m-3.5-3.5L21 12l-3.5 3.5"/></symbol>
  <symbol id="icon-back"><path d="M14.5 6l-6 6 6 6"/></symbol>
  <symbol id="icon-plus"><path d="M12 5v14M5 12h14"/></symbol>
  <symbol id="icon-check"><path d="M5 12.5l4.5 4.5L19 7.5"/></symbol>
  <symbol id="icon-success"><circle cx="12" cy="12" r="8.5" fill="currentColor"/><path d="M8.2 12.4l2.6 2.7 5-6" stroke="#000"/></symbol>
  <symbol id="icon-primary"><path d="M12 4l8.5 15.5h-17z" fill="currentColor"/><path d="M12 9.5v4.5M12 16.9v.1" stroke="#000"/></symbol>
  <symbol id="icon-error"><circle cx="12" cy="12" r="8.5" fill="currentColor"/><path d="M12 7.5v5.5M12 16.3v.1" stroke="#000"/></symbol>
  <symbol id="icon-info"><circle cx="12" cy="12" r="8.5" fill="currentColor"/><path d="M12 11v5.5M12 7.6v.1" stroke="#000"/></symbol>
</svg>
{{end}}
