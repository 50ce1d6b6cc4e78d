/** The app's look for the public pages, sent inline so that a page is one request. */
export const STYLES = `
:root{color-scheme:light dark;--primary:#18435a;--on-primary:#fff;--text:#13293d;--muted:#2a628f;--page:#f2f2f2;--card:#fff;--border:#d8d8d8;--danger:#ab033c;--success:#47690e}
@media(prefers-color-scheme:dark){:root{--primary:#9cc7e4;--on-primary:#0e1a24;--text:#e8eef3;--muted:#a9c4da;--page:#0e1a24;--card:#172734;--border:#33475a;--danger:#ff8fab;--success:#a5cf62}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--text);font:1rem/1.45 -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,sans-serif;overflow-wrap:anywhere}
header{background:#18435a;color:#fff;font-weight:700;font-size:min(1.1rem,26px)}
header p{margin:0 auto;max-width:36rem;padding:14px 16px}
header .practice{max-width:none;padding:5px 16px;background:#fce4ec;color:#b81450;font-size:min(.85rem,18px);text-align:center}
main{max-width:36rem;margin:0 auto;padding:.25rem 16px 2rem;container-type:inline-size}
h1{font-size:1.45rem;margin:1rem 0 .5rem}h2{font-size:1.1rem;margin:1.25rem 0 .5rem}
a{color:var(--muted)}img,video{max-width:100%}
.card{background:var(--card);border:1px solid var(--border);border-left:8px solid var(--primary);border-radius:8px;padding:12px 16px;margin:.75rem 0}
.card>:first-child{margin-top:0}.card>:last-child{margin-bottom:0}
.card.success{border-left-color:var(--success)}.card.danger{border-left-color:var(--danger)}
.muted{color:var(--muted)}.error{color:var(--danger);font-weight:600;margin:.25rem 0}.lines{white-space:pre-line}
table{width:100%;border-collapse:collapse}th,td{padding:.4rem 0;text-align:left;vertical-align:top;font-weight:inherit}
.figure{text-align:right;white-space:nowrap;font-variant-numeric:tabular-nums;padding-left:1rem}
td.muted,th .muted,td .muted{font-size:.9rem}
.total{font-weight:700;font-size:1.1rem;border-top:1px solid var(--border)}
label,legend{display:block;font-size:.95rem;font-weight:600;margin:.75rem 0 .25rem;padding:0}fieldset{border:0;margin:0;padding:0}
input,textarea,select{width:100%;min-height:48px;padding:10px 12px;font:inherit;color:inherit;background:var(--card);border:1px solid var(--muted);border-radius:4px}
label.choice{font-size:1rem;display:flex;gap:.75rem;align-items:center;min-height:44px;margin:0;font-weight:400}
label.choice input{width:1.4rem;min-height:1.4rem;margin:0;flex:none;accent-color:var(--primary)}
button,.button{display:block;width:100%;min-height:48px;margin:.75rem 0;padding:11px 16px;font:inherit;font-weight:700;text-align:center;text-decoration:none;color:var(--on-primary);background:var(--primary);border:1px solid var(--primary);border-radius:4px;cursor:pointer}
.outlined{color:var(--primary);background:var(--card)}button:active,.button:active{opacity:.75}button:disabled{opacity:.5}
:focus-visible{outline:2px solid #3e92cc;outline-offset:1px}
.chat{display:flex;flex-direction:column;gap:.4rem;max-height:50vh;overflow-y:auto;margin:.75rem 0}
.chat p{margin:0;max-width:85%;padding:.5rem .75rem;border:1px solid var(--border);border-radius:8px;background:var(--card);white-space:pre-wrap;align-self:flex-start}
.chat .mine{align-self:flex-end;background:var(--primary);border-color:var(--primary);color:var(--on-primary)}.chat small{display:block}
progress{display:block;width:100%;height:1rem;margin-bottom:.25rem;accent-color:var(--primary)}
summary{min-height:44px;padding:.6rem 0;font-weight:700;cursor:pointer}[hidden]{display:none}
.row{display:flex;flex-wrap:wrap;gap:.5rem;align-items:center;margin:.4rem 0}.row>*{margin:0}.row>:first-child{flex:1 1 7rem}.row input{width:4.75rem}.row button{width:auto}
.quantities{display:flex;flex-direction:column}.quantities label{font-weight:400;font-size:1rem}.last{order:1;margin-bottom:0}.copyable{-webkit-user-select:all;user-select:all}
.product{display:flex;gap:.75rem;align-items:center}.product>*{margin:0}.product p{flex:1}.product img{object-fit:cover;border-radius:4px}.product .button{width:auto;margin:0;white-space:nowrap}
@container(max-width:15rem){h1{font-size:1.1rem}h2{font-size:1rem}tr,.product{display:flex;flex-wrap:wrap}th,.product p{flex:auto}.figure{margin-left:auto;padding-left:8px}.total{font-size:1rem}}
`;
